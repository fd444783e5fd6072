import { StyleSheet } from "react-native";
import Svg, { type SvgProps } from "react-native-svg";

/** Draws round-ended lines over its parent. It is outside the flow, so a change of drawing lays out nothing else. */
export function Canvas(props: SvgProps) {
  return <Svg style={styles.canvas} fill="none" strokeLinecap="round" strokeLinejoin="round" {...props} />;
}

const styles = StyleSheet.create({ canvas: { position: "absolute", top: 0, left: 0 } });
