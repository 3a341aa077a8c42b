/** Each category's Material Design icon and its tint on light and dark surfaces. */
export const CATEGORY_STYLES = {
  produce: { icon: 'carrot', light: '#2E7D32', dark: '#8FD694' },
  dairy_eggs: { icon: 'cheese', light: '#1B5FAA', dark: '#8DBEF5' },
  meat_fish: { icon: 'food-drumstick', light: '#B3263E', dark: '#F79AAA' },
  bakery: { icon: 'baguette', light: '#99600B', dark: '#EDBF78' },
  dry_goods: { icon: 'pasta', light: '#7D6400', dark: '#E3CF72' },
  frozen: { icon: 'snowflake', light: '#0A6E9E', dark: '#86D3F7' },
  drinks: { icon: 'bottle-soda-classic', light: '#00767D', dark: '#72D6DB' },
  snacks: { icon: 'cookie', light: '#B8440F', dark: '#FAAB84' },
  cleaning: { icon: 'spray-bottle', light: '#5A3FB0', dark: '#BBA9F7' },
  personal_care: { icon: 'lotion', light: '#A32B7C', dark: '#F2A0D6' },
  baby: { icon: 'baby-bottle', light: '#3F51B5', dark: '#A9B4F7' },
  other: { icon: 'shape', light: '#6B5C57', dark: '#C9BAB5' },
};
