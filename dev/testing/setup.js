// Supplies layout sizes; without it FlashList renders every row.
require('@shopify/flash-list/jestSetup');

require('@testing-library/react-native').configure({asyncUtilTimeout: 15000});
