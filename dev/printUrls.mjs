import { readFileSync } from 'node:fs';

import { getLocalUrl, PORTS } from './instance.mjs';

const logins = JSON.parse(readFileSync('server/dev/seed/logins.json', 'utf8'));

console.log(`
Tarazu is running. Ctrl-C stops it.

  App preview     ${getLocalUrl(PORTS.preview)}
  Seller login    ${logins.sellerPhone}, or any new mobile number
  PIN             shown in the preview and in this log

  Operator site   ${getLocalUrl(PORTS.api)}/admin/
  Operator login  ${logins.operatorUsername} / ${logins.operatorPassword}

  API             ${getLocalUrl(PORTS.api)}
  Metro           ${getLocalUrl(PORTS.metro)}
`);
