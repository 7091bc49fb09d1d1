import { writeFileSync } from 'node:fs';
import { formatNoticesDocument, NOTICES_DOCUMENT_PATH } from './noticesDocument';

writeFileSync(NOTICES_DOCUMENT_PATH, formatNoticesDocument());
