import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ListRow } from '../../../components/list-row';
import { OptionSheet } from '../../../components/option-sheet';
import { sizes } from '../../../shared/theme';
import { getCategoryById } from '../../household/categories';
import { useMembership } from '../../household/membership-context';
import { CategoryIllustration } from '../category-illustration';

interface CategoryRowProps {
  categoryId: string;
  onChange: (categoryId: string) => void;
}

export function CategoryRow({ categoryId, onChange }: CategoryRowProps): ReactNode {
  const { categories } = useMembership();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedCategory = getCategoryById(categories, categoryId);

  return (
    <>
      <ListRow
        title="Category"
        value={selectedCategory.name}
        valueIcon={
          <CategoryIllustration category={selectedCategory} size={sizes.illustrationSmall} />
        }
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Category"
          options={categories.map((category) => ({
            value: category.id,
            label: category.name,
            leading: <CategoryIllustration category={category} size={sizes.illustration} />,
          }))}
          selectedValue={selectedCategory.id}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
