export function getIssueCode(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}
