import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { VirtualList } from "../../components/ui/VirtualList";

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 100 } } };

const NameList = ({ names }) => <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;

const findLayoutHandler = (element) => element.props.onLayout ?? findLayoutHandler(element.parent);

jest.useFakeTimers();

test("a layout event of a row that has been removed is ignored", () => {
  render(<NameList names={["Footing", "Framing", "Roof"]} />);
  const handleLayout = findLayoutHandler(screen.getByText("Roof"));

  screen.rerender(<NameList names={["Roof"]} />);

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});
