import path from 'node:path';
import { ESLint } from 'eslint';
import { describe, expect, it } from 'vitest';

const eslint = new ESLint({ cwd: path.resolve(import.meta.dirname, '../..') });

async function countPlatformErrors(expression, filePath = 'apps/phone/src/example.js') {
  const source = `export default ({ items, z, StyleSheet, View, Text }) => ${expression};`;
  const [{ messages, fatalErrorCount }] = await eslint.lintText(source, { filePath });
  expect(fatalErrorCount).toBe(0);
  return messages.filter(({ ruleId }) => /^no-(undef|restricted-)/.test(ruleId)).length;
}

describe('the Hermes lint rules', () => {
  it.each([
    'document.title',
    'window.innerWidth',
    'Buffer.from(items)',
    'structuredClone(items)',
    'new URL(items)',
    'items.toSorted()',
    'Object.groupBy(items, String)',
    'new Set(items).union(items)',
    'items.values().map(String)',
    'new Intl.RelativeTimeFormat()',
    'new Intl.NumberFormat().formatToParts(1)',
    'new Intl.NumberFormat("en", { notation: "compact" })',
    'StyleSheet.create({ row: { whiteSpace: "nowrap" } })',
    'StyleSheet.create({ row: { position: "fixed" } })',
    '<View style={{ height: "100vh" }} />',
    '<div />',
    '<View>Full</View>',
    '<View>{items.length && <Text />}</View>',
  ])('should reject %s in the phone app', async (expression) => {
    expect(await countPlatformErrors(expression)).toBe(1);
  });

  it.each([
    'z.union(items)',
    'Object.values(items).map(String)',
    'new Intl.NumberFormat("en", { style: "currency" })',
    'StyleSheet.create({ grid: { width: "50%", position: "absolute" } })',
    '<View>{items.length > 0 && <Text>Full</Text>}</View>',
  ])('should accept %s in the phone app', async (expression) => {
    expect(await countPlatformErrors(expression)).toBe(0);
  });

  it('should apply to the shared rules package', async () => {
    expect(await countPlatformErrors('items.toSorted()', 'packages/rules/src/example.js')).toBe(1);
  });

  it('should not apply to the server', async () => {
    expect(await countPlatformErrors('items.toSorted()', 'apps/api/example.js')).toBe(0);
  });
});
