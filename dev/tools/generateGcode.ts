import { generateJobFile } from './gcodeTool/generateJobFile';
import { createCommand, type ToolOptions } from './gcodeTool/options';
import { describeToolError } from './UsageError';

// `npm run` starts in the project's root, but the paths are relative to where the user is.
process.chdir(process.env.INIT_CWD ?? '.');

createCommand()
  .action(async (inputFile: string | undefined, options: ToolOptions) => {
    try {
      console.log(JSON.stringify(await generateJobFile(inputFile, options)));
    } catch (error) {
      console.error(describeToolError(error));
      process.exitCode = 1;
    }
  })
  .parseAsync();
