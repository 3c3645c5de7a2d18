// Debian sid's Odoo 19, which runs on the Python and PostgreSQL of Debian 12.
import { spawnSync } from 'node:child_process';
import { installDebianPackages } from '../../scripts/install.js';
import { unpackDebianPackages } from '../debianArchive.js';

const LIBRARIES =
  `asn1crypto babel cbor2 chardet cryptography dateutil docutils geoip2 gevent greenlet idna jinja2
  libsass lxml markupsafe num2words ofxparse openpyxl openssl pil polib psutil psycopg2 pypdf2 tz qrcode reportlab
  requests rjsmin serial stdnum urllib3 usb vobject werkzeug xlrd xlsxwriter xlwt zeep freezegun magic passlib`
    .split(/\s+/)
    .map((name) => `python3-${name}`);

/** Gives the folder that Odoo is unpacked in. */
export const installOdoo = async () => {
  if (spawnSync('dpkg', ['-s', ...LIBRARIES], { stdio: 'ignore' }).status !== 0) {
    await installDebianPackages(LIBRARIES);
  }
  return unpackDebianPackages('odoo-19', 'sid', ['odoo-19']);
};
