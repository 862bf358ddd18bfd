export default {
  shareText: async (text) => window.alert(`A phone opens its share sheet with:\n${text}`),
  shareFile: async ({ name, mimeType, text }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
