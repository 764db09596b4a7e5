import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { compileFunction } from 'node:vm';
import { JsxEmit, ModuleKind, transpile } from 'typescript';

/** Evaluates the .tsx file at `filePath`, and those that it imports, with `standIns` for native packages. */
export function loadView<Exports>(filePath: string, standIns: Record<string, object>): Exports {
  const requireModule = createRequire(filePath);

  function importModule(specifier: string): unknown {
    if (specifier in standIns) {
      return standIns[specifier];
    }
    const modulePath = requireModule.resolve(specifier);
    return modulePath.endsWith('.tsx') ? loadView(modulePath, standIns) : requireModule(modulePath);
  }

  const compilerOptions = { jsx: JsxEmit.ReactJSX, module: ModuleKind.CommonJS };
  const code = transpile(readFileSync(filePath, 'utf8'), compilerOptions, filePath);
  return compileFunction(`${code}\nreturn exports;`, ['exports', 'require'])({}, importModule);
}
