import { transformSync } from '@babel/core';
import { readdirSync, readFileSync } from 'node:fs';

// Jest and the preview run worklets on the JavaScript thread, where any function can be called. On
// a phone, a worklet that calls a plain function crashes the app. React Compiler creates such a
// function, named `_temp`, from each callback that captures nothing, even one inside a worklet.

const CALLER = { name: 'metro', bundler: 'metro', platform: 'ios', supportsReactCompiler: true };
const ANIMATION_IMPORT_PATTERN = /from 'react-native-(reanimated|gesture-handler)'/;
const HOISTED_CAPTURE_PATTERN = /const\{[^}]*\b_temp\d*\b[^}]*\}=this\.__closure/g;

const animatedPaths = readdirSync('src', { recursive: true, encoding: 'utf8' })
  .map((path) => `src/${path}`)
  .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
  .filter((path) => ANIMATION_IMPORT_PATTERN.test(readFileSync(path, 'utf8')));

function findHoistedCaptures(source: string, filename: string) {
  const { code } = transformSync(source, { filename, caller: CALLER, envName: 'production' });
  return code.match(HOISTED_CAPTURE_PATTERN) ?? [];
}

test('detects a callback that React Compiler hoists out of a worklet', () => {
  const source = `
    export function Dots({ values }) {
      const dots = useAnimatedProps(() => ({ d: values.get().map((x) => x * 2) }));
      return <Path animatedProps={dots} />;
    }`;
  expect(findHoistedCaptures(source, 'src/dots.tsx')).toHaveLength(1);
});

test.each(animatedPaths)('no worklet in %s calls a hoisted callback', (path) => {
  expect(findHoistedCaptures(readFileSync(path, 'utf8'), path)).toEqual([]);
});
