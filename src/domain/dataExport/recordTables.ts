/** @file Derives tables from a record's schema, so that a new collection needs no export code. */

import { z } from 'zod';

/** `suffix` is appended to the file name of the record's collection. */
export type Table = { suffix: string; columns: string[]; rows: Iterable<unknown[]> };

type Field = { path: string[]; schema: z.core.$ZodType };

function unwrapSchema(schema: z.core.$ZodType): z.core.$ZodType {
  const isWrapper =
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodDefault;
  return isWrapper ? unwrapSchema(schema.unwrap()) : schema;
}

/** Flattens nested objects. Any other schema is one field. */
function listFields(wrappedSchema: z.core.$ZodType, path: string[] = []): Field[] {
  const schema = unwrapSchema(wrappedSchema);
  if (!(schema instanceof z.ZodObject)) return [{ path, schema }];
  return Object.entries<z.core.$ZodType>(schema.shape).flatMap(([key, fieldSchema]) =>
    listFields(fieldSchema, [...path, key]),
  );
}

/** Returns null unless `field` is an array of objects. */
function listItemFields({ schema }: Field): Field[] | null {
  const isObjectArray = schema instanceof z.ZodArray && schema.element instanceof z.ZodObject;
  return isObjectArray ? listFields(schema.element) : null;
}

function getColumnName({ path }: Field): string {
  return path.join('.') || 'record';
}

function getFieldValue(record: unknown, { path }: Field): unknown {
  return path.reduce((value, key) => (value as Record<string, unknown> | null)?.[key], record);
}

/**
 * The first table has the record's own row. Each array of objects is a further table, with one row
 * per item and a `recordId` column.
 */
export function listRecordTables(schema: z.core.$ZodType, record: { id: string }): Table[] {
  const ownFields: Field[] = [];
  const itemTables: Table[] = [];

  for (const field of listFields(schema)) {
    const itemFields = listItemFields(field);
    if (!itemFields) {
      ownFields.push(field);
      continue;
    }
    const items = (getFieldValue(record, field) ?? []) as unknown[];
    itemTables.push({
      suffix: `.${getColumnName(field)}`,
      columns: ['recordId', ...itemFields.map(getColumnName)],
      rows: items.map((item) => [
        record.id,
        ...itemFields.map((itemField) => getFieldValue(item, itemField)),
      ]),
    });
  }

  const ownRow = ownFields.map((field) => getFieldValue(record, field));
  return [{ suffix: '', columns: ownFields.map(getColumnName), rows: [ownRow] }, ...itemTables];
}
