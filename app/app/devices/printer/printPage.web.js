let frame;

/** expo-print would print the app's own page. The frame stays until the next print, as some dialogs read it late. */
export const printPage = (html) =>
  new Promise((resolve) => {
    frame?.remove();
    frame = Object.assign(document.createElement('iframe'), {
      srcdoc: html,
      tabIndex: -1,
      ariaHidden: 'true',
    });
    Object.assign(frame.style, { position: 'fixed', width: 0, height: 0, border: 0 });
    frame.addEventListener('load', ({ target }) => {
      target.contentWindow.print();
      resolve(true);
    });
    document.body.append(frame);
  });
