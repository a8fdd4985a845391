import "./app/launch";
