import { startOpenMeteo } from './startOpenMeteo.ts';

const { url } = await startOpenMeteo(Number(process.argv[2] ?? 0));
console.log(`Open-Meteo stand-in, with invented weather, at ${url}`);
