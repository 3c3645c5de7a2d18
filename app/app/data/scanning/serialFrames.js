// Longer than any pause between the packets of one code.
const SILENCE_MS = 300;

/** Turns a serial reader's packets into codes. A code ends at CR, LF, Tab or ETX, or else when the line falls silent. */
export const createSerialFrames = (onCode) => {
  let partial = '';
  let timer;

  const deliver = (frame) => {
    const code = frame.replace('\u0002', '');
    if (code) onCode(code);
  };

  const drop = () => {
    clearTimeout(timer);
    partial = '';
  };

  return {
    /** Half a code from before a lost link must not be read, alone or joined to the next. */
    drop,

    add(packet) {
      const frames = (partial + packet)
        .split('\u0003')
        .join('\n')
        .split(/[\r\n\t]/);
      const rest = frames.pop();
      drop();
      partial = rest;
      frames.forEach(deliver);
      if (!rest) return;
      timer = setTimeout(() => {
        drop();
        deliver(rest);
      }, SILENCE_MS);
    },
  };
};
