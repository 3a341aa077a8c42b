/** Says what a split gains: more of the list when it covers more, and otherwise its saving. */
export function describeSplit({ extraItemCount, saving, total }, t, formatPrice) {
  return extraItemCount > 0
    ? t('basket.split.extraItems', { count: extraItemCount, total: formatPrice(total) })
    : t('basket.split.saving', { saving: formatPrice(saving) });
}
