import { Platform } from "react-native";

// A phone gets the production entry and its device services; a browser gets the fakes.
if (Platform.OS === "web") require("./preview/startPreview");
else require("../index");
