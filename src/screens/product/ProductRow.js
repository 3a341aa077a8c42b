import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getProductCategory } from '../../../core/listItem.js';
import { AppText } from '../../components/AppText.js';
import { Price } from '../../components/Price.js';
import { Row } from '../../components/Row.js';
import { Tag, TagRow } from '../../components/Tag.js';
import { CategoryTile } from '../../components/Tiles.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectChains } from '../../store/branchSelectors.js';

/** A product's category, name, brand and size. */
export function ProductRow({ product, ...rowProps }) {
  const { formatProductDetails } = useFormatters();
  return (
    <Row
      leading={<CategoryTile category={getProductCategory(product)} />}
      title={product.name}
      subtitle={formatProductDetails(product)}
      {...rowProps}
    />
  );
}

/** A search result: a ProductRow with its lowest price, and the chain when only one sells it. */
export function SearchResultRow({ product, ...rowProps }) {
  const { t } = useTranslation();
  const { formatChainName } = useFormatters();
  const chains = useSelector(selectChains);
  const onlyChain =
    product.chainIds?.length === 1 && chains.find(({ id }) => id === product.chainIds[0]);
  return (
    <ProductRow
      product={product}
      value={
        <>
          <AppText variant="footnote" color="textSecondary">
            {t(product.isWeighted ? 'product.fromPerKilogram' : 'product.from')}
          </AppText>
          <Price agorot={product.lowestPrice} />
        </>
      }
      {...rowProps}
    >
      {onlyChain && (
        <TagRow>
          <Tag label={t('product.onlyAt', { chain: formatChainName(onlyChain) })} />
        </TagRow>
      )}
    </ProductRow>
  );
}
