import { IMPORT_KINDS } from './importKinds.js';

const BRACKETED_TEXT = /[[(【][^\])】]*[\])】]/g;
const PLATFORM_HEADERS = { meituan: /美团|商家应得|meituan/i, douyin: /抖音|到手金额|douyin/i };

function normalizeHeader(text) {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function isKnownAs(header, knownHeader) {
  const [title, knownTitle] = [header.normalize('NFKC').replace(BRACKETED_TEXT, ''), knownHeader].map(normalizeHeader);
  return knownHeader.endsWith('*') ? title.startsWith(knownTitle) : title === knownTitle;
}

/** An export of several stores repeats a column for each, as in `Price [Riverside]`. */
function findColumnIndex(headers, knownHeaders, storeName) {
  const columns = knownHeaders.flatMap((knownHeader) =>
    headers.flatMap((header, index) => (isKnownAs(header, knownHeader) ? [{ header, index }] : [])),
  );
  const storeColumn = columns.find(({ header }) => normalizeHeader(header).includes(normalizeHeader(storeName)));
  return (storeColumn ?? columns[0])?.index ?? null;
}

/** The index in `headers` of each field of `kind`, or null where no title is recognised. */
export function matchColumns({ kind, headers, storeName }) {
  return Object.fromEntries(
    Object.entries(IMPORT_KINDS[kind].fields).map(([field, definition]) => [
      field,
      findColumnIndex(headers, definition.headers, storeName),
    ]),
  );
}

export function countMatchedColumns({ kind, headers }) {
  return Object.values(matchColumns({ kind, headers, storeName: '' })).filter((index) => index !== null).length;
}

/** The platform whose export has these headers, or null. */
export function detectPlatform(headers) {
  const headerText = headers.join(' ');
  return Object.keys(PLATFORM_HEADERS).find((platform) => PLATFORM_HEADERS[platform].test(headerText)) ?? null;
}
