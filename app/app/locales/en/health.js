export default {
  health: { diskLow: 'The server’s disk is nearly full. Ask whoever manages the server to make room.' },
  errors: {
    database_busy: 'The server’s database is not answering. Your work is kept on this device.',
    storage_failing:
      'The server can’t save anything: its disk is full or failing. Sales are kept on the tills. Tell whoever manages the server now.',
  },
};
