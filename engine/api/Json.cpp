#include "api/Json.h"

#include <cmath>
#include <cstdint>
#include <cstdio>
#include <cstdlib>

namespace tactus {
namespace {

constexpr int kMaximumJsonDepth = 32;

class JsonParser {
 public:
  explicit JsonParser(std::string_view text) : text_(text) {}

  Json parseDocument() {
    Json value = parseValue(0);
    peekToken();
    return hasFailed_ || offset_ != text_.size() ? Json() : std::move(value);
  }

 private:
  char peekToken() {
    while (offset_ < text_.size() && text_[offset_] > 0 && text_[offset_] <= ' ') ++offset_;
    return offset_ < text_.size() ? text_[offset_] : '\0';
  }

  bool skipToken(std::string_view token) {
    peekToken();
    if (text_.substr(offset_, token.size()) != token) return false;
    offset_ += token.size();
    return true;
  }

  void expectToken(std::string_view token) { hasFailed_ |= !skipToken(token); }

  Json parseValue(int depth) {
    hasFailed_ |= depth > kMaximumJsonDepth;
    if (hasFailed_) return {};
    switch (peekToken()) {
      case '{': return parseObject(depth);
      case '[': return parseArray(depth);
      case '"': return parseString();
      case 't': expectToken("true"); return true;
      case 'f': expectToken("false"); return false;
      case 'n': expectToken("null"); return {};
      default: return parseNumber();
    }
  }

  Json parseObject(int depth) {
    Json object = Json::createObject();
    expectToken("{");
    if (skipToken("}")) return object;
    do {
      const std::string key = parseString();
      expectToken(":");
      object.addMember(key, parseValue(depth + 1));
    } while (!hasFailed_ && skipToken(","));
    expectToken("}");
    return object;
  }

  Json parseArray(int depth) {
    Json array = Json::createArray();
    expectToken("[");
    if (skipToken("]")) return array;
    do {
      array.addItem(parseValue(depth + 1));
    } while (!hasFailed_ && skipToken(","));
    expectToken("]");
    return array;
  }

  double parseNumber() {
    char digits[40] = {};
    text_.copy(digits, sizeof digits - 1, offset_);
    char* end = nullptr;
    const double value = std::strtod(digits, &end);
    hasFailed_ |= end == digits || !std::isfinite(value);
    offset_ += static_cast<size_t>(end - digits);
    return value;
  }

  std::string parseString() {
    std::string value;
    expectToken("\"");
    while (!hasFailed_ && offset_ < text_.size() && text_[offset_] != '"') {
      const char character = text_[offset_++];
      value += character == '\\' ? parseEscape() : character;
    }
    expectToken("\"");
    return value;
  }

  // JSON.stringify writes \u only for control characters and lone surrogates; the latter become '?'.
  char parseEscape() {
    const char letter = offset_ < text_.size() ? text_[offset_++] : '\0';
    const size_t index = std::string_view("bfnrt").find(letter);
    if (index != std::string_view::npos) return "\b\f\n\r\t"[index];
    if (letter != 'u') return letter;
    char digits[5] = {};
    offset_ += text_.copy(digits, 4, offset_);
    const long codePoint = std::strtol(digits, nullptr, 16);
    return codePoint < 0x80 ? static_cast<char>(codePoint) : '?';
  }

  std::string_view text_;
  size_t offset_ = 0;
  bool hasFailed_ = false;
};

void appendQuotedText(std::string& output, const std::string& text) {
  output += '"';
  for (const char character : text) {
    if (character == '"' || character == '\\' || static_cast<uint8_t>(character) < ' ') {
      char escape[8];
      std::snprintf(escape, sizeof escape, "\\u%04x", character);
      output += escape;
    } else {
      output += character;
    }
  }
  output += '"';
}

}  // namespace

// Defined here so that each including unit does not compile them again.
Json::Json() = default;
Json::Json(bool value) : type_(Type::boolean), number_(value ? 1 : 0) {}
Json::Json(double value) : type_(Type::number), number_(value) {}
Json::Json(const char* value) : type_(Type::string), text_(value) {}
Json::Json(std::string value) : type_(Type::string), text_(std::move(value)) {}
Json::Json(const Json&) = default;
Json::Json(Json&&) noexcept = default;
Json& Json::operator=(const Json&) = default;
Json& Json::operator=(Json&&) noexcept = default;
Json::~Json() = default;

Json Json::createObject() {
  Json object;
  object.type_ = Type::object;
  return object;
}

Json Json::createArray() {
  Json array;
  array.type_ = Type::array;
  return array;
}

Json Json::parse(std::string_view text) { return JsonParser(text).parseDocument(); }

const Json& Json::operator[](std::string_view key) const {
  static const Json kMissing;
  for (size_t index = 0; index < keys_.size(); ++index) {
    if (keys_[index] == key) return items_[index];
  }
  return kMissing;
}

bool Json::operator==(const Json& other) const {
  return type_ == other.type_ && number_ == other.number_ && text_ == other.text_ && keys_ == other.keys_ &&
         items_ == other.items_;
}

Json& Json::addMember(std::string_view key, Json value) {
  keys_.emplace_back(key);
  return addItem(std::move(value));
}

Json& Json::addItem(Json value) {
  items_.push_back(std::move(value));
  return *this;
}

std::string Json::serialize() const {
  std::string output;
  appendText(output);
  return output;
}

void Json::appendText(std::string& output) const {
  if (type_ == Type::string) {
    appendQuotedText(output, text_);
  } else if (type_ == Type::boolean) {
    output += getBool() ? "true" : "false";
  } else if (type_ == Type::number && std::isfinite(number_)) {
    char digits[32];
    std::snprintf(digits, sizeof digits, "%.17g", number_);
    output += digits;
  } else if (type_ == Type::array || type_ == Type::object) {
    output += type_ == Type::array ? '[' : '{';
    for (size_t index = 0; index < items_.size(); ++index) {
      if (index > 0) output += ',';
      if (type_ == Type::object) {
        appendQuotedText(output, keys_[index]);
        output += ':';
      }
      items_[index].appendText(output);
    }
    output += type_ == Type::array ? ']' : '}';
  } else {
    output += "null";
  }
}

}  // namespace tactus
