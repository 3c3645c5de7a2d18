const PrinterSettings = () => null;

export default PrinterSettings;
