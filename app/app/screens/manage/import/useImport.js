import { useState } from 'react';
import { LIMITS, Refusal } from '../../../../../rules/index.js';
import { pickFile } from '../../../devices/pickFile';
import { useAction } from '../../../hooks/useAction';
import { useData } from '../../../hooks/useData';
import { useStoreUrl } from '../kit';

// A large file takes longer than any other request.
const TIMEOUT_MS = 10 * 60_000;
const MEBIBYTE = 2 ** 20;

/** The chosen `file`, the `answers` given about it, their `preview`, and once it is saved the counts of what was `done`. */
export const useImport = () => {
  const data = useData();
  const url = `${useStoreUrl()}/import`;
  const [state, setState] = useState({});
  const [error, setError] = useState(null);
  const { file, answers, preview } = state;

  const post = (path, body) => data.api({ method: 'POST', url: url + path, data: body, timeout: TIMEOUT_MS });

  const show = async (upload, given) =>
    setState({
      file: upload,
      answers: given,
      preview: await post('/preview', { ...upload, answers: given }),
    });

  const step = useAction(
    (work) => {
      setError(null);
      return work();
    },
    { onError: setError },
  );

  const answer = (more) => step.run(() => show(file, { ...answers, ...more }));

  return {
    ...state,
    error,
    busy: step.busy,
    answer,

    choose: async () => {
      const picked = await pickFile();
      if (!picked) return;
      await step.run(async () => {
        if (picked.size > LIMITS.uploadBytes)
          throw new Refusal('file_too_large', 'The file is too large', {
            limit: LIMITS.uploadBytes / MEBIBYTE,
          });
        await show({ name: picked.name, base64: await picked.base64() }, {});
      });
    },

    /** Takes a column for `field`, or for nothing. Whichever other column had that field loses it. */
    assign: (number, field) => {
      const repeats = preview.fields.find((each) => each.field === field)?.repeats;
      const rivals = preview.columns.filter(
        (column) => field && (column.field ?? preview.chosen[column.number]) === field,
      );
      const others = Object.fromEntries(rivals.map((column) => [column.number, repeats ? field : null]));
      return answer({ columns: { ...preview.chosen, ...others, [number]: field } });
    },

    save: (more) =>
      step.run(async () => {
        const body = { ...file, answers: { ...answers, ...more }, version: preview.version };
        const { counts } = await post('', body).catch(async (refusal) => {
          if (refusal.code === 'preview_outdated') await show(file, answers);
          throw refusal;
        });
        setState({ done: counts });
      }),
  };
};
