// Rules for code that runs on a phone. Jest runs on Node and the preview on Chromium, so no test
// fails when code uses something that Hermes or React Native lacks.
const AVAILABLE_GLOBALS = [
  '__DEV__', 'AbortController', 'atob', 'btoa', 'cancelAnimationFrame', 'clearInterval', 'clearTimeout',
  'console', 'FormData', 'Intl', 'performance', 'queueMicrotask', 'requestAnimationFrame', 'require',
  'setInterval', 'setTimeout', 'TextEncoder', 'URLSearchParams',
];

const UNSUPPORTED_STATIC_METHODS = [
  'Array.fromAsync', 'Error.isError', 'Map.groupBy', 'Math.sumPrecise', 'Object.groupBy', 'Promise.try',
  'Promise.withResolvers', 'RegExp.escape',
];

const matchAny = (alternatives) => `/^(${alternatives.join('|')})$/`;

const UNSUPPORTED_METHODS = matchAny([
  'toSorted', 'formatToParts', 'formatRange', 'isWellFormed', 'toWellFormed', 'getOrInsert', 'union',
  'intersection', 'difference', 'symmetricDifference', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom',
]);
const ITERATOR_HELPERS = matchAny(['map', 'filter', 'find', 'some', 'every', 'reduce', 'forEach', 'flatMap', 'take', 'drop', 'toArray']);
const WEB_STYLE_PROPERTIES = matchAny([
  '(animation|grid|overscroll|scroll|transition|Webkit).*', 'appearance', 'backdropFilter', 'background(Image)?',
  'border(Top|Right|Bottom|Left)?', 'caretColor', 'clipPath', 'float', 'font(VariantNumeric)?', 'outline',
  'overflow(X|Y|Wrap)', 'resize', 'text(Decoration|Overflow|Shadow|Wrap)', 'touchAction', 'visibility',
  'whiteSpace', 'word(Break|Wrap)',
]);

const STYLE_PROPERTY = `:matches(${[
  'CallExpression[callee.object.name="StyleSheet"] > ObjectExpression > Property > ObjectExpression',
  'JSXAttribute[name.name=/^style$|Style$/] ObjectExpression',
]}) > Property`;

const RESTRICTED_SYNTAX = [
  {
    selector: `CallExpression > MemberExpression.callee[property.name=${UNSUPPORTED_METHODS}][object.name!="z"]`,
    message: 'Hermes lacks this method on at least one platform.',
  },
  {
    selector: `MemberExpression[property.name=${ITERATOR_HELPERS}][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]`,
    message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
  },
  {
    selector: 'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]',
    message: 'Hermes implements only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
  },
  {
    selector: ':matches([callee.object.name="Intl"], [callee.property.name=/^toLocale/]) Property[key.name=/^(notation|compactDisplay|signDisplay|dayPeriod|trailingZeroDisplay|roundingMode)$/]',
    message: 'Hermes ignores this Intl option on at least one platform.',
  },
  {
    selector: `${STYLE_PROPERTY}[key.name=${WEB_STYLE_PROPERTIES}]`,
    message: 'React Native does not support this style property.',
  },
  {
    selector: `${STYLE_PROPERTY}:matches(${[
      '[key.name="position"][value.value=/^(fixed|sticky)$/]',
      '[key.name="display"][value.value=/^(block|grid|inline)/]',
      '[key.name="overflow"][value.value="auto"]',
      '[key.name=/^(outline|border)Style$/][value.value="none"]',
      '[value.value=/^-?[0-9.]+(px|r?em|vh|vw)$|^(calc|var)\\(/]',
    ]})`,
    message: 'React Native does not support this style value.',
  },
  {
    selector: 'JSXOpeningElement[name.name=/^[a-z]/]',
    message: 'React Native has no DOM elements.',
  },
  {
    selector: 'JSXElement[openingElement.name.name=/^(View|Pressable|ScrollView)$/] > JSXText[value=/\\S/]',
    message: 'React Native renders a string only inside <Text>.',
  },
  {
    selector: ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]:matches([left.property.name=/^(length|count)$|Count$|Minor$/], [left.name=/^count$|Count$|Minor$/])',
    message: 'A left operand of 0 is rendered outside <Text>. Compare it with 0.',
  },
];

module.exports = {
  env: { node: false },
  globals: Object.fromEntries(AVAILABLE_GLOBALS.map((name) => [name, 'readonly'])),
  rules: {
    'no-restricted-imports': ['error', { patterns: ['node:*', 'react-dom', 'react-native-web'] }],
    'no-restricted-properties': ['error', ...UNSUPPORTED_STATIC_METHODS.map((name) => {
      const [object, property] = name.split('.');
      return { object, property, message: 'Hermes does not reliably provide it.' };
    })],
    'no-restricted-syntax': ['error', 'ForInStatement', 'LabeledStatement', 'WithStatement', ...RESTRICTED_SYNTAX],
  },
};
