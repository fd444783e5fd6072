import { runRenderCommand } from "./renderCommand";

try {
  // npm runs a script in the package's root, and passes the caller's directory as INIT_CWD.
  console.log(runRenderCommand(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd()));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
