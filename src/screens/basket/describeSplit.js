/** Says what a split gains: more of the list when it covers more, and otherwise its saving. */
export function describeSplit({ extraItemCount, saving }, t, formatPrice) {
  return extraItemCount > 0
    ? t('basket.split.extraItems', { count: extraItemCount })
    : t('basket.split.saving', { saving: formatPrice(saving) });
}
