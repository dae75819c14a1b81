import { loadCatalog } from '../src/catalog/loadCatalog';
import { checkCatalog, createReport } from './catalogCheck';

async function main(): Promise<void> {
  const catalog = loadCatalog();
  console.log(`Checking ${catalog.sources.length} sources and ${catalog.phones.length} phones`);
  const findings = await checkCatalog(catalog, { concurrency: 4, timeoutMs: 20_000 });
  const { text, exitCode } = createReport(findings);
  console.log(text);
  process.exitCode = exitCode;
}

void main();
