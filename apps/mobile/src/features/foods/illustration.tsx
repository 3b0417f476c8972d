import { memo, type ReactNode } from 'react';
import { parse, SvgAst } from 'react-native-svg';
import { memoizeByString } from '../../shared/memoize';
import { ILLUSTRATION_ICONS, type IllustrationName } from './illustration-icons';

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

// Every icon of the set is drawn on a 32 × 32 grid.
const getSyntaxTree = memoizeByString((name: IllustrationName) =>
  parse(`<svg viewBox="0 0 32 32">${ILLUSTRATION_ICONS[name].body}</svg>`),
);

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
