import { useEffect, useRef, useState } from 'react';
import { useServices } from '../contexts/AppContext.js';

const IDLE = { status: 'idle' };

/**
 * Takes a photograph through recognition, and calls `onPage(pageIndex, page)` with the result.
 * `state.status` is 'idle', 'refused' (camera permission), 'working' or 'failed'.
 */
export function useRecognition({ lbp, onPage }) {
  const { photos, vesselApi } = useServices();
  const [state, setState] = useState(IDLE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function recognisePage(request) {
    const { sourceUri, pageIndex, columnChoice } = request;
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateState = (nextState) => signal.aborted || setState(nextState);
    const onUploadProgress = (progress) => updateState({ status: 'working', progress });

    try {
      onUploadProgress(0);
      const photo = await photos.preparePagePhoto(sourceUri);
      const result = await vesselApi.recogniseTable(photo.upload, {
        lbp,
        columnChoice,
        signal,
        onUploadProgress,
      });
      if (result.rows.length === 0) {
        updateState({ status: 'failed', request, error: null, notice: result.notices[0] });
        return;
      }
      const uprightPhoto = await photos.rotatePhoto(photo, result.image.rotation);
      if (!signal.aborted) onPage(pageIndex, { ...result, sourceUri, photo: uprightPhoto });
      updateState(IDLE);
    } catch (error) {
      updateState({ status: 'failed', request, error });
    }
  }

  async function photographPage(source, pageIndex) {
    if (source === 'camera' && !(await photos.requestCameraPermission())) {
      setState({ status: 'refused' });
      return;
    }
    const sourceUri = await photos.pickImage(source);
    // Not awaited: `state` reports the progress.
    if (sourceUri) recognisePage({ sourceUri, pageIndex });
  }

  function cancelRecognition() {
    controllerRef.current.abort();
    setState(IDLE);
  }

  return { state, photographPage, recognisePage, cancelRecognition };
}
