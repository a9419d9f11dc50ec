/** Every match of `spec`, read page by page. For a query that its filters bound, such as one store's day. */
export async function collectDocuments(documents, spec) {
  const matches = [];
  for await (const document of documents.scan(spec)) matches.push(document);
  return matches;
}
