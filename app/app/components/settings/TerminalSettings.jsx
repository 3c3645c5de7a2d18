const TerminalSettings = () => null;

export default TerminalSettings;
