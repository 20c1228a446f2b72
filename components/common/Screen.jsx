import { useState } from "react";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { styled } from "styled-components/native";
import { getColor, spacing } from "../../constants/theme";

const CONTENT_STYLE = {
  flexGrow: 1,
  gap: spacing.lg,
  paddingHorizontal: spacing.screen,
  paddingTop: spacing.sm
};

/**
 * The frame of a screen: `header`, the content, and a `footer` that stays above the keyboard.
 *
 * @param {object} props
 * @param {boolean} [props.isScrollable] False when the content is a list, which scrolls and pads
 *   itself.
 * @param {boolean} [props.isTab] The tab bar already covers the bottom inset.
 */
export default function Screen({ header, footer, isScrollable = true, isTab = false, children }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  const footerView = footer && (
    <Footer
      $bottomInset={bottomInset}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottomInset)}
    >
      {footer}
    </Footer>
  );

  if (!isScrollable) {
    return (
      <Root $topInset={header ? 0 : insets.top}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={{ flex: 1 }}
        >
          {header}
          <Content $bottomInset={contentInset}>{children}</Content>
          {footerView}
        </KeyboardAvoidingView>
      </Root>
    );
  }

  return (
    <Root $topInset={header ? 0 : insets.top}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
        contentContainerStyle={[CONTENT_STYLE, { paddingBottom: spacing.xl + contentInset }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
    </Root>
  );
}

const Root = styled.View`
  flex: 1;
  padding-top: ${({ $topInset }) => $topInset}px;
  background-color: ${getColor("background")};
`;

const Content = styled.View`
  flex: 1;
  padding-bottom: ${({ $bottomInset }) => $bottomInset}px;
`;

const Footer = styled.View`
  gap: ${spacing.xs}px;
  padding: ${spacing.sm}px ${spacing.screen}px ${({ $bottomInset }) => $bottomInset + spacing.md}px;
  background-color: ${getColor("background")};
`;
