import { useEffect, useRef } from 'react';
import Pad from 'signature_pad';

export function SignaturePad({ onChange }) {
  const canvasRef = useRef(null);

  useEffect(() => {
    const canvas = canvasRef.current;
    const pad = new Pad(canvas);
    pad.addEventListener('endStroke', () => onChange([...pad.toData()]));

    const observer = new ResizeObserver(() => {
      canvas.width = canvas.offsetWidth * devicePixelRatio;
      canvas.height = canvas.offsetHeight * devicePixelRatio;
      canvas.getContext('2d').scale(devicePixelRatio, devicePixelRatio);
      pad.redraw();
    });
    observer.observe(canvas);

    return () => {
      observer.disconnect();
      pad.off();
    };
  }, [onChange]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label="Signature pad"
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
