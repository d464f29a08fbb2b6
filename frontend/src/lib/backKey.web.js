export function subscribeToBackKey(listener) {
  const handleKeyDown = ({ key }) => key === 'Escape' && listener();
  window.addEventListener('keydown', handleKeyDown);
  return () => window.removeEventListener('keydown', handleKeyDown);
}
