const logDevice = (op, kind, before, device) => {
  if (device?.address === before?.address) return;
  op.audit(`${kind}.${device ? 'paired' : 'forgotten'}`, 'device', op.deviceId, device ?? before);
};

const logPrinter = (op, before, { device, paper, drawer }) => {
  logDevice(op, 'printer', before.device, device);
  if (paper !== before.paper) op.audit('printer.paper_chosen', 'device', op.deviceId, { paper });
  if (drawer && !before.drawer) op.audit('printer.drawer_added', 'device', op.deviceId);
  if (!drawer && before.drawer) op.audit('printer.drawer_removed', 'device', op.deviceId);
};

/** Logs how the device's settings changed. Before a store is chosen there is no log to write in. */
export const logSettings = async (data, before, { language, printer, reader }) => {
  if (!data.storeId()) return;
  await data.operate((op) => {
    if (language !== before.language) op.audit('language.chosen', 'device', op.deviceId, { language });
    logPrinter(op, before.printer, printer);
    logDevice(op, 'reader', before.reader, reader);
  });
};
