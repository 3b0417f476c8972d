import { memo, type ReactNode } from 'react';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';
import { ILLUSTRATION_ICONS, type IllustrationName } from './illustration-icons';

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

const syntaxTreesByName = new Map<IllustrationName, JsxAST | null>();

function getSyntaxTree(name: IllustrationName): JsxAST | null {
  // Every icon of the set is drawn on a 32 × 32 grid.
  const syntaxTree =
    syntaxTreesByName.get(name) ??
    parse(`<svg viewBox="0 0 32 32">${ILLUSTRATION_ICONS[name].body}</svg>`);
  syntaxTreesByName.set(name, syntaxTree);
  return syntaxTree;
}

/** A decorative picture, hidden from screen readers. */
export const Illustration = memo(function Illustration({
  name,
  size,
}: IllustrationProps): ReactNode {
  return (
    <SvgAst
      ast={getSyntaxTree(name)}
      override={{ width: size, height: size, 'aria-hidden': true, testID: `illustration-${name}` }}
    />
  );
});
