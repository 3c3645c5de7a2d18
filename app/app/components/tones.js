/** The classes and the icon of each status colour. Tailwind finds a class only where it is spelled out. */
export const TONES = {
  ok: { ground: 'bg-ok-soft', text: 'text-ok', icon: 'check-circle' },
  warn: { ground: 'bg-warn-soft', text: 'text-warn', icon: 'warning' },
  bad: { ground: 'bg-bad-soft', text: 'text-bad', icon: 'error' },
  neutral: { ground: 'bg-neutral-soft', text: 'text-neutral', icon: 'info' },
};
