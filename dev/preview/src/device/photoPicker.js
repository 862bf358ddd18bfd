export default {
  pick: ({ limit }) => new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = limit > 1;
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () => resolve({
      status: 'picked',
      photos: [...input.files].map((file) => ({ uri: URL.createObjectURL(file), file })),
    });
    input.click();
  }),
};
