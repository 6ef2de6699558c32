import { z } from 'zod';

/** The place of one id in a sample. */
export interface Slot {
  field: string;
  mark: string;
  rule: 'new' | 'any' | undefined;
  kind: string;
}

export function slotsOf(sample: object): Slot[] {
  const marks = /"(?<field>\w+)":"(?<mark><(?:(?<rule>new|any) )?(?<kind>\w+)>)/g;
  return [...JSON.stringify(sample).matchAll(marks)].map(({ groups }) => groups as unknown as Slot);
}

export function filled(sample: object, idByMark: Record<string, string>) {
  return JSON.parse(JSON.stringify(sample).replace(/<[\w ]+>/g, (mark) => idByMark[mark]!));
}

/** The name of each field, at any depth, that holds a UUID or has one as a part. */
export function idFieldsOf(schema: z.ZodType): string[] {
  function walk(node: unknown, field: string): string[] {
    if (typeof node === 'string') return node.includes('[0-9a-fA-F]{12}') ? [field] : [];
    return Object.entries(node ?? {}).flatMap(([key, child]) =>
      key === 'properties'
        ? Object.entries(child as object).flatMap(([name, property]) => walk(property, name))
        : walk(child, field),
    );
  }
  return walk(z.toJSONSchema(schema, { io: 'input' }), '');
}
