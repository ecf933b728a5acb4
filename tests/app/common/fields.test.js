import DateTimePicker from "@react-native-community/datetimepicker";
import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { Platform } from "react-native";
import { PaperProvider } from "react-native-paper";
import { Button, DateField, MoneyField, PickerField } from "../../../src/components/common";
import { ServicesContext } from "../../../src/context/ServicesContext";
import { datePicker } from "../../../src/services/device/datePicker";
import { fillField, pressButton } from "../../support/renderApp";

const isIos = Platform.OS === "ios";

/** Renders `Field` in a form with Save and Reset buttons. Returns the mock that Save calls. */
function renderField(Field, { initialValue = null, ...fieldProps } = {}) {
  const onSave = jest.fn();
  function Form() {
    const { control, handleSubmit, reset } = useForm({ defaultValues: { value: initialValue } });
    return (
      <ServicesContext value={{ datePicker }}>
        <PaperProvider>
          <Field control={control} name="value" label="Value" {...fieldProps} />
          <Button label="Save" onPress={handleSubmit(({ value }) => onSave(value))} />
          <Button label="Reset" onPress={() => reset()} />
        </PaperProvider>
      </ServicesContext>
    );
  }
  render(<Form />);
  return onSave;
}

describe("MoneyField", () => {
  test("saves a typed amount as cents", async () => {
    const onSave = renderField(MoneyField);

    await fillField("Value", "$1,284.50");
    await pressButton("Save");

    expect(onSave).toHaveBeenCalledWith(128450);
  });

  test("keeps unparsable text and shows an error", async () => {
    renderField(MoneyField);

    await fillField("Value", "1.2.3");
    await pressButton("Save");

    expect(screen.getByText("Enter an amount such as 84.50.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Value")).toHaveDisplayValue("1.2.3");
  });

  test("does not reformat an amount while it is typed", async () => {
    renderField(MoneyField);

    await fillField("Value", "12.");

    expect(screen.getByLabelText("Value")).toHaveDisplayValue("12.");
  });

  test("shows the form's value again after a reset", async () => {
    renderField(MoneyField, { initialValue: 4500 });
    await fillField("Value", "7");

    await pressButton("Reset");

    expect(screen.getByLabelText("Value")).toHaveDisplayValue("45.00");
  });
});

describe("DateField", () => {
  const getPickerProps = () => screen.UNSAFE_getByType(DateTimePicker).props;

  test("gives the picker a lower bound before 1970", async () => {
    renderField(DateField, { maximumDate: "2020-01-01" });

    await pressButton("Value");

    expect(getPickerProps().minimumDate).toEqual(new Date(1900, 0, 1));
  });

  test("opens on the nearest allowed date when today is out of bounds", async () => {
    renderField(DateField, { maximumDate: "2020-01-01" });

    await pressButton("Value");

    expect(getPickerProps().value).toEqual(new Date(2020, 0, 1));
  });

  test("keeps the picker's handlers when the form renders again", async () => {
    renderField(DateField, { required: true });
    await pressButton("Value");
    const { onValueChange, onDismiss } = getPickerProps();

    fireEvent.press(screen.getByText("Save", { includeHiddenElements: true }));
    await screen.findByRole("alert", { includeHiddenElements: true });

    expect(getPickerProps()).toMatchObject({ onValueChange, onDismiss });
  });

  test("saves the local calendar date that was picked", async () => {
    const onSave = renderField(DateField);
    await pressButton("Value");

    await act(async () => getPickerProps().onValueChange({}, new Date(1964, 4, 20, 23, 30)));
    if (isIos) {
      await pressButton("Done");
    }
    await pressButton("Save");

    expect(onSave).toHaveBeenCalledWith("1964-05-20");
  });
});

test("PickerField saves a null option as null", async () => {
  const options = [
    { value: null, label: "None" },
    { value: 12, label: "Twelve" },
  ];
  const onSave = renderField(PickerField, { options, initialValue: 12 });
  if (isIos) {
    await pressButton("Value");
  }

  await act(async () => screen.UNSAFE_getByType(Picker).props.onValueChange("0"));
  if (isIos) {
    await pressButton("Done");
  }
  await pressButton("Save");

  expect(onSave).toHaveBeenCalledWith(null);
});
