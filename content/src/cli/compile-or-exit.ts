import { formatProblem } from '../check/problem';
import { compileContent, type CompiledContent } from '../compile/compile-content';
import { DATA_DIRECTORY } from '../paths';

export function compileContentOrExit(): CompiledContent {
  const content = compileContent(DATA_DIRECTORY);
  if (content.problems.length === 0) return content;
  for (const problem of content.problems) console.error(formatProblem(problem));
  console.error(`Content check failed. Problems: ${content.problems.length}.`);
  process.exit(1);
}
