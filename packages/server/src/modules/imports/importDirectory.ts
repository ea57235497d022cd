import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { ImportSummary } from './importer';
import { ImportError } from './ImportError';
import { importAssets } from './importers/importAssets';
import { importCandles } from './importers/importCandles';
import { importForeignFlow } from './importers/importForeignFlow';
import { importFundamentals } from './importers/importFundamentals';
import { importFundHoldings } from './importers/importFundHoldings';
import { importHolidays } from './importers/importHolidays';
import { importReferencePrices } from './importers/importReferencePrices';
import type { ImportConnection } from './runImport';

const ASSET_FILE_PATTERN = /^assets\.csv$/i;

/** Assets come first, because the other files skip unknown symbols. */
const FILE_IMPORTS = [
  { pattern: ASSET_FILE_PATTERN, importFile: importAssets },
  { pattern: /^holidays.*\.csv$/i, importFile: importHolidays },
  { pattern: /^candles.*\.csv$/i, importFile: importCandles },
  { pattern: /^reference-prices.*\.csv$/i, importFile: importReferencePrices },
  { pattern: /^foreign-flow.*\.csv$/i, importFile: importForeignFlow },
  { pattern: /^fund-holdings.*\.csv$/i, importFile: importFundHoldings },
  { pattern: /^fundamentals.*\.csv$/i, importFile: importFundamentals },
];

export interface DirectoryImportOptions {
  onFileImported?: (fileName: string, summary: ImportSummary) => void;
}

/** Imports `assets.csv`, `candles*.csv` and so on, each in its own transaction. Other files are ignored. */
export async function importDirectory(
  connection: ImportConnection,
  directory: string,
  { onFileImported }: DirectoryImportOptions = {},
): Promise<void> {
  const fileNames = (await readdir(directory).catch(() => [])).sort();
  if (!fileNames.some((fileName) => ASSET_FILE_PATTERN.test(fileName))) {
    throw new ImportError(`${directory} is not a directory that contains assets.csv.`);
  }
  for (const { pattern, importFile } of FILE_IMPORTS) {
    for (const fileName of fileNames.filter((name) => pattern.test(name))) {
      const summary = await importFile(connection, join(directory, fileName)).catch((error: unknown) => {
        throw error instanceof ImportError ? new ImportError(`${fileName}: ${error.message}`) : error;
      });
      onFileImported?.(fileName, summary);
    }
  }
}
