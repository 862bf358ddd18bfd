const decoder = new TextDecoder();

/** Stores `strings` as UTF-8 in typed arrays, which live outside the JavaScript heap. */
export const packStrings = (strings) => {
  const offsets = new Uint32Array(strings.length + 1);
  strings.forEach((string, index) => {
    offsets[index + 1] = offsets[index] + Buffer.byteLength(string);
  });
  return { offsets, bytes: new TextEncoder().encode(strings.join('')) };
};

export const readString = ({ offsets, bytes }, index) => (
  decoder.decode(bytes.subarray(offsets[index], offsets[index + 1]))
);

/** Returns the index of the first string that is not less than `text`, in a sorted list. */
export const findLowerBound = (packed, text) => {
  let low = 0;
  let high = packed.offsets.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (readString(packed, middle) < text) low = middle + 1;
    else high = middle;
  }
  return low;
};
