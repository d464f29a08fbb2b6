import { useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';

const PAD_STYLE = `
  body, html, .m-signature-pad { position: absolute; inset: 0; width: 100%; height: 100%; min-width: 0; min-height: 0; margin: 0; border: 0; box-shadow: none; }
  .m-signature-pad--body { border: 0; }
  .m-signature-pad--footer { display: none; }
`;

/** Calls `onChange(pointGroups)` after each stroke. Remount it to clear it. */
export function SignaturePad({ onChange }) {
  const canvasRef = useRef(null);
  return (
    <SignatureCanvas
      ref={canvasRef}
      webStyle={PAD_STYLE}
      onEnd={() => canvasRef.current.getData()}
      onGetData={(json) => onChange(JSON.parse(json))}
    />
  );
}
