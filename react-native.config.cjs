module.exports = {
  dependencies: {
    // Only iOS needs Expo, for burnt. On Android burnt uses React Native's own toast.
    expo: { platforms: { android: null } },
  },
};
