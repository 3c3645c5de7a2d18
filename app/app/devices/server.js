import { usePreferences } from '../preferences';

export const ASKS_FOR_SERVER = true;

export const getServerUrl = () => usePreferences.getState().serverUrl;
