import { useEffect } from 'react';
import { forgetForm, readKeptForm } from '../../../data/warehouse/keptForm.js';
import { recoverPhoto } from '../../../devices/photo';
import { useData } from '../../../hooks/useData';

/** If the app was ended during a photo for this delivery, calls `onResume` with that line and its `keptValues`. */
export const useKeptForm = (deliveryId, onResume) => {
  const data = useData();
  useEffect(() => {
    const resume = async () => {
      const form = await readKeptForm(data, deliveryId);
      if (!form) return;
      const jpegBase64 = await recoverPhoto();
      onResume({
        ...form.line,
        keptValues: { ...form.values, ...(jpegBase64 && { photo: { jpegBase64 } }) },
      });
      await forgetForm(data);
    };
    resume().catch(console.error);
  }, [data, deliveryId, onResume]);
};
