import { checkCodegenOutput, runCodegen } from './codegen';
import { createDirectory } from './fixtures';

function linkPackage(packageJson: object) {
  return new Map([['library', createDirectory({ 'package.json': JSON.stringify(packageJson) })]]);
}

describe('runCodegen', () => {
  it('throws for an invalid specification', () => {
    const root = createDirectory({
      'package.json': JSON.stringify({
        name: 'app',
        codegenConfig: { name: 'AppSpec', type: 'modules', jsSrcsDir: 'specs' },
      }),
      'specs/NativeBroken.ts': `
        export interface Spec extends TurboModule { run(value: UnknownType): void }
        export default TurboModuleRegistry.getEnforcing<Spec>('Broken');`,
    });

    expect(() => runCodegen(root, 'android', createDirectory({}))).toThrow('UnknownType');
  });
});

describe('checkCodegenOutput', () => {
  const linkedPackages = linkPackage({ codegenConfig: { name: 'LibrarySpec' } });

  it('accepts a package whose header was generated', () => {
    expect(
      checkCodegenOutput(createDirectory({ 'jni/LibrarySpec.h': '' }), linkedPackages),
    ).toEqual([]);
  });

  it('reports a package whose header is missing', () => {
    expect(checkCodegenOutput(createDirectory({ 'jni/OtherSpec.h': '' }), linkedPackages)).toEqual([
      'Codegen wrote no LibrarySpec.h for library.',
    ]);
  });

  it('accepts a package without a specification', () => {
    expect(checkCodegenOutput(createDirectory({}), linkPackage({}))).toEqual([]);
  });
});
