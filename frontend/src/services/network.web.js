export function subscribeToConnectivity(listener) {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  window.addEventListener('online', () => listener(true), options);
  window.addEventListener('offline', () => listener(false), options);
  return () => controller.abort();
}
