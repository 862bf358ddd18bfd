const { apiUrl } = document.body.dataset;

const sendRequest = async (path, options) => {
  const response = await fetch(apiUrl + path, options).catch((cause) => {
    throw new Error(`The API at ${apiUrl} is not responding. Is npm run dev running?`, { cause });
  });
  const body = await response.json();
  if (!response.ok) throw new Error(body.message);
  return body;
};

export const getJson = (path) => sendRequest(path);

export const postJson = (path, body) => sendRequest(path, {
  method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body),
});
