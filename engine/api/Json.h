// The JSON values that commands, jobs and notifications are made of. Never used on the audio thread.
#pragma once

#include <string>
#include <string_view>
#include <vector>

namespace tactus {

// Reading never fails: a missing member or a value of another type gives the fallback.
class Json {
 public:
  enum class Type { null, boolean, number, string, array, object };

  Json();
  Json(bool value);
  Json(double value);
  Json(const char* value);
  Json(std::string value);
  Json(const Json&);
  Json(Json&&) noexcept;
  Json& operator=(const Json&);
  Json& operator=(Json&&) noexcept;
  ~Json();

  static Json createObject();
  static Json createArray();
  // Returns null for malformed `text`.
  static Json parse(std::string_view text);
  std::string serialize() const;

  bool isNull() const { return type_ == Type::null; }
  bool getBool() const { return type_ == Type::boolean && number_ != 0; }
  double getNumber(double fallback = 0) const { return type_ == Type::number ? number_ : fallback; }
  float getFloat(float fallback = 0) const { return static_cast<float>(getNumber(fallback)); }
  int getInt(int fallback = 0) const { return static_cast<int>(getNumber(fallback)); }
  const std::string& getString() const { return text_; }

  // The elements of an array, or the values of an object in the order of getKeys.
  const std::vector<Json>& getItems() const { return items_; }
  const std::vector<std::string>& getKeys() const { return keys_; }
  const Json& operator[](std::string_view key) const;
  bool operator==(const Json& other) const;

  Json& addMember(std::string_view key, Json value);
  Json& addItem(Json value);

 private:
  void appendText(std::string& output) const;

  Type type_ = Type::null;
  double number_ = 0;
  std::string text_;
  std::vector<std::string> keys_;
  std::vector<Json> items_;
};

}  // namespace tactus
