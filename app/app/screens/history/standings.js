export const STANDING_TONES = { paid: 'ok', cancelled: 'bad', partly_returned: 'warn', returned: 'neutral' };

export const SYNC_BADGES = {
  synced: { tone: 'ok', icon: 'cloud-done' },
  pending: { tone: 'warn', icon: 'cloud-upload' },
  error: { tone: 'bad', icon: 'error' },
  resolved: { tone: 'neutral', icon: 'cloud-off' },
};
