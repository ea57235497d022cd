import { resolve } from 'node:path';
import { Option, type Command } from 'commander';

import { DATE_ORDERS } from '../dates/parseDate';
import {
  importAssets,
  importCandles,
  importForeignFlow,
  importFundamentals,
  importFundHoldings,
  importHolidays,
  importReferencePrices,
  type ImportConnection,
  type ImportOptions,
  type ImportSummary,
} from '../modules/imports';
import { DECIMAL_MARKS } from '../modules/imports/format/parseNumber';
import { STOCK_PRICE_UNITS } from '../modules/imports/format/PriceUnitDetector';
import { describeCandles, describeListing, describePriceUnit, formatSummary, type SummaryLine } from './formatSummary';
import { runWithProgressBar } from './progressBar';
import { runWithDatabase } from './runWithDatabase';

type ImportFunction<Summary> = (
  connection: ImportConnection,
  filePath: string,
  options: ImportOptions,
) => Promise<Summary>;

function createFormatOption(flags: string, subject: string, choices: readonly string[]): Option {
  return new Option(flags, `${subject}, when the file leaves it open`).choices(choices);
}

function addImportCommand<Summary extends ImportSummary>(
  program: Command,
  name: string,
  importFile: ImportFunction<Summary>,
  describeDetails?: (summary: Summary) => SummaryLine[],
): Command {
  return program
    .command(name)
    .argument('<file>', 'a CSV file of up to 1 GB')
    .addOption(createFormatOption('--date-order <order>', 'the order of day and month', DATE_ORDERS))
    .addOption(createFormatOption('--decimal-mark <mark>', 'the decimal mark', DECIMAL_MARKS))
    .action(async (file: string, options: ImportOptions) => {
      // npm runs a script in the package's directory, and passes the caller's directory as INIT_CWD.
      const filePath = resolve(process.env.INIT_CWD ?? '', file);
      const summary = await runWithDatabase((connection) =>
        runWithProgressBar((onProgress) => importFile(connection, filePath, { ...options, onProgress })),
      );
      console.log(`Imported ${file}\n${formatSummary(summary, describeDetails?.(summary))}`);
    });
}

export function addImportCommands(program: Command): void {
  const priceUnitOption = createFormatOption('--price-unit <unit>', 'the unit of stock prices', STOCK_PRICE_UNITS);

  addImportCommand(program, 'import-assets', importAssets, describeListing)
    .description('add or update stocks, indices, coins and commodities')
    .option('--delist-missing', 'delist every asset that the file does not list');
  addImportCommand(program, 'import-candles', importCandles, describeCandles)
    .description('add or correct daily or minute candles')
    .option('--symbol <symbol>', 'the asset of a file without a symbol column, or the only one to import')
    .addOption(priceUnitOption)
    .addOption(createFormatOption('--timeframe <timeframe>', 'the length of a candle', ['1m', '1D']));
  addImportCommand(program, 'import-reference-prices', importReferencePrices, describePriceUnit)
    .description('add the reference, ceiling and floor prices of trading days')
    .addOption(priceUnitOption);
  addImportCommand(program, 'import-foreign-flow', importForeignFlow).description('add foreign buying and selling');
  addImportCommand(program, 'import-fund-holdings', importFundHoldings).description("add funds' month-end positions");
  addImportCommand(program, 'import-fundamentals', importFundamentals).description('set EPS, book value and ratios');
  addImportCommand(program, 'import-holidays', importHolidays).description('add exchange holidays');
}
