export default function getProcessFeatures() {
  return { ...process.features };
}
