const SCALAR_SAMPLES = [
  'sample-1',
  'sample-2',
  '10.00',
  '100',
  '2027-01-08',
  '2027-01-09',
  '2027-01',
  '14:00',
  '15:00',
  '2468',
  'CN',
  'CNY',
  'Asia/Shanghai',
  'guest@baize.test',
  '+8613800138000',
  'c2FtcGxl',
  1,
  2,
  60,
  Date.parse('2027-01-08T14:00:00+08:00'),
  true,
];

function countIssues(schema, value) {
  return schema.safeParse(value).error?.issues.length ?? 0;
}

/**
 * Starts from each field's first sample and changes one field at a time while that removes an issue. The variants that
 * follow the result are for a refinement of an enclosing array.
 */
function listObjects(schema, shape, knownValues) {
  const samplesByField = Object.entries(shape).map(([name, fieldSchema]) => {
    const samples = listSamples(fieldSchema, knownValues);
    const isKnown = name in knownValues && countIssues(fieldSchema, knownValues[name]) === 0;
    return [name, isKnown ? [knownValues[name], ...samples] : samples];
  });
  let object = Object.fromEntries(samplesByField.map(([name, [sample]]) => [name, sample]));
  const listVariants = ([name, samples]) => samples.map((sample) => ({ ...object, [name]: sample }));
  for (const field of samplesByField.toReversed()) {
    const issueCount = countIssues(schema, object);
    object = listVariants(field).find((variant) => countIssues(schema, variant) < issueCount) ?? object;
  }
  return [object, ...samplesByField.flatMap(listVariants)];
}

/** Values with the structure of `schema`. An object is built to pass `outerSchema`, which holds its refinements. */
function listCandidates(schema, outerSchema, knownValues) {
  const { type, shape, element, options, entries, values, innerType, ...pipe } = schema.def;
  const listInner = (innerSchema) => listCandidates(innerSchema, outerSchema, knownValues);
  if (innerType) return [undefined, ...listInner(innerType)];
  if (type === 'object') return listObjects(outerSchema, shape, knownValues);
  if (type === 'array') return [...listSamples(element, knownValues).map((sample) => [sample]), []];
  if (type === 'pipe') return listInner(pipe.in.def.type === 'transform' ? pipe.out : pipe.in);
  if (type === 'union') return options.flatMap(listInner);
  if (type === 'enum') return Object.values(entries);
  if (type === 'record') return [{}];
  return values ?? SCALAR_SAMPLES;
}

function listSamples(schema, knownValues) {
  return listCandidates(schema, schema, knownValues).filter((value) => countIssues(schema, value) === 0);
}

/** An input that the zod `schema` accepts. A field named in `knownValues` takes that value, optional or not. */
export function buildSampleInput(schema, knownValues) {
  const [input] = listSamples(schema, knownValues);
  if (!input) throw new Error('no sample passes the schema; add a value to SCALAR_SAMPLES or knownValues');
  return input;
}
