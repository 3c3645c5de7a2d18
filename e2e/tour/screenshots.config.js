import config from '../../playwright.config.js';

export default { ...config, projects: undefined, testDir: '.', testMatch: 'screenshots.js' };
