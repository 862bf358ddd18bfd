import { useDevice } from '../context/DeviceContext';
import { useToast } from '../context/ToastContext';

/** Returns `copyText(name, text)`, which confirms with the toast "<name> copied". */
export default function useCopyText() {
  const { clipboard } = useDevice();
  const showToast = useToast();
  return async (name, text) => {
    await clipboard.copy(text);
    showToast(`${name} copied`);
  };
}
