export default async function buildExtension() {}
